import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../constants/theme';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useScrollToError } from '../../hooks/useScrollToError';
import { Column } from '../Column';
import { Screen } from '../screen/Screen';
import { FormNotice } from './FormNotice';
import { FormSkeleton } from './FormSkeleton';
import { SubmitButton } from './SubmitButton';

/** The screen of a `useApiForm`. `actions` replaces the single button labelled `submitLabel`. */
export function FormScreen({ form, submitLabel, actions, children, ...screenProps }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(form);
  const { scrollRef, contentRef } = useScrollToError(form);
  // The footer sits on the keyboard, and grows with a notice, stacked buttons or large text.
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const footer = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <FormNotice form={form} />
      {actions ?? <SubmitButton form={form} label={submitLabel} />}
    </Column>
  );

  return (
    <Screen isForm skeleton={<FormSkeleton />} footer={footer} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + sizes.footerClearance}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
