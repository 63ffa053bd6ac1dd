import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import AppleButton from './AppleButton';

function renderButton(colorScheme, onPress = jest.fn()) {
  render(
    <AppleButton
      accessibilityLabel="Sign in"
      colorScheme={colorScheme}
      cornerRadius={12}
      onPress={onPress}
      style={null}
    />,
  );
  const [systemButton] = screen
    .getByRole('button')
    .findAll(
      ({type}) => typeof type === 'string' && type.startsWith('RNAppleAuth'),
    );
  return systemButton;
}

describe('AppleButton', () => {
  it.each([
    ['light', 'RNAppleAuthButtonViewManagerBlackSignIn'],
    ['dark', 'RNAppleAuthButtonViewManagerWhiteSignIn'],
  ])('in the %s theme, renders %s', (colorScheme, expectedType) => {
    expect(renderButton(colorScheme).type).toBe(expectedType);
  });

  it('reports a press of the system button', () => {
    const onPress = jest.fn();

    renderButton('light', onPress).props.onPress();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a screen reader activation', () => {
    const onPress = jest.fn();
    renderButton('light', onPress);

    fireEvent(screen.getByRole('button'), 'accessibilityTap');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
