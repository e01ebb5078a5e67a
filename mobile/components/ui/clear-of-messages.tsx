import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useMessageClearance } from '@/stores/ui/messages';

/** Holds controls at the foot of a screen that no message may cover. */
export function ClearOfMessages({ children }: PropsWithChildren): ReactNode {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useMessageClearance.setState({ height });
    return () => useMessageClearance.setState({ height: 0 });
  }, [isFocused, height]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
