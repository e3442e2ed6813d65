import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Bound } from '../../components/form/Bound';
import { TextField } from '../../components/form/TextField';
import { LinkButton } from '../../components/LinkButton';
import { useLastBureau } from '../../stores/reuse/reuseQueries';
import type { FileFields } from './fileForm';

export function BureauField({ form }: { form: FileFields }) {
  const { t } = useTranslation();
  const lastBureau = useLastBureau();
  return (
    <Bound form={form} name="bureau">
      {(field) => (
        <View>
          <TextField
            {...field}
            label={t('files.editor.bureau')}
            hint={t('files.editor.bureauHint')}
            autoCapitalize="words"
          />
          {field.value === '' && lastBureau !== '' && (
            <LinkButton
              icon="time-outline"
              label={t('files.editor.lastBureau', { bureau: lastBureau })}
              onPress={() => {
                Keyboard.dismiss();
                field.onChange(lastBureau);
              }}
            />
          )}
        </View>
      )}
    </Bound>
  );
}
