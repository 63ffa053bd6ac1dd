import {createHttpClient} from './httpClient';
import NativeAppSupport from './specs/NativeAppSupport';

jest.mock('./specs/NativeAppSupport', () => ({getApiBaseUrl: jest.fn()}));

const getApiBaseUrl = jest.mocked(NativeAppSupport.getApiBaseUrl);

describe('createHttpClient', () => {
  it("uses the build's API address", () => {
    getApiBaseUrl.mockReturnValue('http://localhost:3000');

    expect(createHttpClient()?.defaults.baseURL).toBe('http://localhost:3000');
  });

  it('returns null in a build without an address', () => {
    getApiBaseUrl.mockReturnValue('');

    expect(createHttpClient()).toBeNull();
  });
});
