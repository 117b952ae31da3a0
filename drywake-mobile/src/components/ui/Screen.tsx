import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Centers the content and limits its width. */
const COLUMN = { width: '100%', maxWidth: 840, alignSelf: 'center' } as const;
export const GUTTER = { paddingHorizontal: 20, paddingBottom: 20 } as const;

interface Props {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
  /** The main buttons, in a row that stays within reach of a thumb. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the system's bar. */
  aboveTabs?: boolean;
  /** The child is a list that does its own scrolling. */
  holdsList?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  aboveTabs,
  holdsList,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        role="main"
        className="flex-1"
        style={{
          paddingTop: top,
          paddingBottom: aboveTabs ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <View
          style={COLUMN}
          className={`min-h-16 flex-row items-center py-2 pr-2 ${onBack ? 'pl-2' : 'pl-5'}`}
        >
          {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
          <AppText role="heading" variant={onBack ? 'figure' : 'title'} className="flex-1">
            {title}
          </AppText>
          {actions}
        </View>
        {holdsList ? (
          <View style={COLUMN} className="flex-1">
            {children}
          </View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[COLUMN, GUTTER, { flexGrow: 1, gap: 16 }]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View className="border-t border-line">
            <View style={COLUMN} className="flex-row gap-3 px-5 py-3">
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
