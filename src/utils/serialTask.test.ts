import {flushPromises} from '../../test/flushPromises';
import {createSerialTask} from './serialTask';

describe('createSerialTask', () => {
  it('joins the calls made during a run into one later run', async () => {
    const resolvers: (() => void)[] = [];
    const queueRun = createSerialTask(
      () => new Promise(resolve => resolvers.push(resolve)),
      jest.fn(),
    );
    queueRun();
    await flushPromises();

    queueRun();
    const lastRun = queueRun();
    await flushPromises();
    expect(resolvers).toHaveLength(1);
    resolvers[0]();
    await flushPromises();
    resolvers[1]();
    await lastRun;

    expect(resolvers).toHaveLength(2);
  });

  it('reports a failure and runs again', async () => {
    const error = new Error('Simulated failure');
    const task = jest.fn().mockRejectedValueOnce(error);
    const onError = jest.fn();
    const queueRun = createSerialTask(task, onError);

    await queueRun();
    await queueRun();

    expect(onError.mock.calls).toEqual([[error]]);
    expect(task).toHaveBeenCalledTimes(2);
  });
});
