import type { ReactNode } from 'react';
import { useWords } from '../hooks/useWords';
import { Button } from './Button';
import { Inline } from './layout';
import { Notice } from './Notice';
import { Screen, ScrollBody } from './Screen';
import { Text } from './Text';

interface FormFooterProps {
  readonly form: {
    readonly failure?: string;
    readonly hasFieldErrors: boolean;
    readonly isInert: boolean;
    save(): void;
  };
  readonly saveLabel?: string;
  onSaveAndNext?(): void;
}

export function FormFooter({ form, saveLabel, onSaveAndNext }: FormFooterProps) {
  const { t } = useWords();
  return (
    <>
      {form.failure ? <Notice tone="bad" text={form.failure} /> : null}
      {/* The field at fault may be out of sight, behind the keyboard. */}
      {form.hasFieldErrors && (
        <Text variant="small" color="bad" align="center">
          {t('form.checkFields')}
        </Text>
      )}
      <Inline stretch>
        {onSaveAndNext && (
          <Button
            fill
            look="outline"
            label={t('form.saveAndNext')}
            isInert={form.isInert}
            onPress={onSaveAndNext}
          />
        )}
        <Button
          fill
          label={saveLabel ?? t('form.save')}
          isInert={form.isInert}
          onPress={form.save}
        />
      </Inline>
    </>
  );
}

type FormScreenProps = FormFooterProps & { form: { title: string }; children: ReactNode };

/** The frame of every form: fields that scroll, and Save within reach of a thumb. */
export function FormScreen({ children, ...footer }: FormScreenProps) {
  return (
    <Screen kind="form" title={footer.form.title} footer={<FormFooter {...footer} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
