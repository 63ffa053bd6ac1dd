import React from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme/spacing';
import ScrollColumn from './ScrollColumn';
import StackScreen from './StackScreen';

interface ScrollScreenProps extends React.PropsWithChildren {
  title: string;
  headerAction?: React.ReactNode;
}

/** A pushed screen without a footer; it scrolls behind the home indicator. */
const ScrollScreen: React.FC<ScrollScreenProps> = ({
  title,
  headerAction,
  children,
}) => {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <StackScreen title={title} headerAction={headerAction}>
      <ScrollColumn contentContainerStyle={{paddingBottom}}>
        {children}
      </ScrollColumn>
    </StackScreen>
  );
};

export default ScrollScreen;
