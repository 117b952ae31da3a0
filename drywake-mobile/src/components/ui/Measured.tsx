import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Gives its content the room it has. The content lies over it, so it cannot change that room. */
export function Measured({
  className,
  children,
}: {
  className: string;
  children(size: Size): ReactNode;
}): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className={className}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setSize({ width, height })}
    >
      {size && (
        <View className="absolute overflow-hidden" style={size}>
          {children(size)}
        </View>
      )}
    </View>
  );
}
