import React from 'react';
import {View, type ViewProps} from 'react-native';

interface AccessibleActionProps extends ViewProps {
  onActivate: () => void;
}

/**
 * A button for screen readers that takes no touches itself. VoiceOver calls
 * `onAccessibilityTap`, and TalkBack the `activate` action.
 */
const AccessibleAction: React.FC<AccessibleActionProps> = ({
  onActivate,
  ...viewProps
}) => (
  <View
    accessible
    role="button"
    accessibilityActions={[{name: 'activate', label: viewProps['aria-label']}]}
    onAccessibilityAction={onActivate}
    onAccessibilityTap={onActivate}
    {...viewProps}
  />
);

export default AccessibleAction;
