import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { PageTitle } from './PageTitle';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

interface HeroScreenProps {
  title: string;
  pageTitle?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** An orange top with the logo and a greeting, over a white panel. On a tablet the panel floats as a card. */
export function HeroScreen({ title, pageTitle, onBack, children }: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      <PageTitle title={pageTitle} />
      <ScreenStatusBar light />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow sm:py-8">
          <View className="w-full grow self-center sm:max-w-[460px] sm:justify-center">
            <View className="items-center gap-1.5 px-6 pb-7 pt-8">
              <View className="mb-2 overflow-hidden rounded-sheet border-[3px] border-white web:[@media(max-height:640px)]:hidden">
                <Logo size={72} />
              </View>
              <Text variant="display" level={1} color="white" className="text-center">
                {title}
              </Text>
              {onBack && (
                <IconButton
                  icon={ArrowLeft}
                  label="Back"
                  variant="veil"
                  className="absolute left-4 top-3"
                  onPress={onBack}
                />
              )}
            </View>
            <View
              className="grow gap-4 rounded-t-panel bg-white px-6 pt-7 sm:grow-0 sm:rounded-b-panel web:[.returning_&]:hidden"
              style={{ paddingBottom: insets.bottom + 20 }}
            >
              {children}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
