import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import type { Action } from '../LinkButton';
import { Screen } from '../Screen';
import { ResumedNotice } from './ResumedNotice';
import type { EditorControls } from './useEditorForm';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  form: EditorControls;
  /** Deletes the record that is being edited. */
  removal?: Action;
  /** Stays in view above the keyboard, as suggestions for what is being typed must. */
  aboveSave?: ReactNode;
  besideSave?: ReactNode;
  children: ReactNode;
}

export function EditorScreen({
  title,
  subtitle,
  form,
  removal,
  aboveSave,
  besideSave,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function remove() {
    await form.finishWith(async () => removal?.onPress());
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        removal && <IconButton icon="trash-outline" tone="red" label={removal.label} onPress={remove} />
      }
      footer={
        <>
          {aboveSave}
          <View style={layout.row}>
            {besideSave}
            <Button label={t('common.save')} onPress={form.submit} style={layout.fill} />
          </View>
        </>
      }
    >
      <ResumedNotice form={form} />
      {children}
    </Screen>
  );
}
