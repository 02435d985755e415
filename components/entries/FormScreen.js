import { StyleSheet } from 'react-native';
import { Button, GuardedButton, QueryView, Screen, SPACING } from '../ui/index.js';
import { SaveErrorNotice } from './SaveErrorNotice.js';

/** The Screen of a useEntryForm `form`. A save error stays fixed under the header. */
export function FormScreen({
  form,
  header,
  skeleton,
  actionLabel,
  isActionGuarded = false,
  onAction,
  onRetry = onAction,
  children,
  ...screenProps
}) {
  const ActionButton = isActionGuarded ? GuardedButton : Button;
  return (
    <Screen
      header={
        <>
          {header}
          <SaveErrorNotice form={form} onRetry={onRetry} style={styles.notice} />
        </>
      }
      action={
        form.query.isSuccess && (
          <ActionButton label={actionLabel} isLoading={form.isSubmitted} onPress={onAction} />
        )
      }
      {...screenProps}
    >
      <QueryView query={form.query} skeleton={skeleton}>
        {() => children}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginBottom: 12 },
});
