import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  Screen,
  Section,
  SPACING,
  Text,
  useAsyncAction,
  useDiscardGuard,
} from '../../../ui';
import { useSubmissionService } from '../context';
import { SubmissionStatus } from '../list/submission-status';
import type { OwnSubmission } from '../own-submission';
import type { SubmissionDraft } from '../service/submission-service';

interface SubmissionFormProps<TValues extends FieldValues, TOutput> {
  title: string;
  form: UseFormReturn<TValues, unknown, TOutput>;
  /** The submission that the form corrects and replaces. */
  original: OwnSubmission | null;
  createDraft: (values: TOutput) => SubmissionDraft;
  /** The screen that shows the status of the submission. */
  statusHref: Href;
  /** The initial values are already published, so sending them again would change nothing. */
  requiresChange?: boolean;
  /** Offers a preview of the valid values. */
  onPreview?: (values: TOutput) => void;
  children: ReactNode;
}

/** The screen of a form whose result goes to moderation. */
export function SubmissionForm<TValues extends FieldValues, TOutput>({
  title,
  form,
  original,
  createDraft,
  statusHref,
  requiresChange,
  onPreview,
  children,
}: SubmissionFormProps<TValues, TOutput>) {
  const { t } = useTranslation('submissions');
  const { platform } = useRuntime();
  const submissions = useSubmissionService();
  const { isDirty, errors } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);

  const submitAction = useAsyncAction(
    form.handleSubmit(async (values) => {
      await submissions.submitDraft({ ...createDraft(values), replacesId: original?.id });
      disableDiscardGuard();
      router.dismissTo(statusHref);
      // The moderator's decision arrives as a notification.
      if ((await platform.notifications.getPermission()) === 'undetermined') {
        await platform.notifications.requestPermission();
      }
    }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text variant="caption" weight="medium" color="danger" align="center">
              {t('form.invalid')}
            </Text>
          )}
          <View style={styles.actions}>
            {onPreview && (
              <Button
                variant="secondary"
                label={t('form.preview')}
                onPress={() => void form.handleSubmit(onPreview)()}
                style={styles.preview}
              />
            )}
            <Button
              label={t('form.submit')}
              isDisabled={requiresChange && !isDirty}
              isLoading={submitAction.isRunning}
              onPress={submitAction.run}
              style={styles.submit}
            />
          </View>
        </>
      }
    >
      {original && (
        <Section>
          <SubmissionStatus {...original} isProminent />
        </Section>
      )}
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preview: { flexGrow: 1 },
  submit: { flexGrow: 3 },
});
