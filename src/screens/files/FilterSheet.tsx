import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Sheet } from '../../components/Sheet';
import type { FileFilter } from '../../stores/fileListStore';
import { KIND_OPTIONS, TYPE_OPTIONS } from './fileOptions';

interface FilterSheetProps {
  filter: FileFilter;
  onChange(fields: Partial<FileFilter>): unknown;
  onClose(): void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const all = { value: null, label: t('common.all') };
  return (
    <Sheet
      title={t('files.filter.title')}
      onClose={onClose}
      footer={<Button label={t('files.filter.show')} onPress={onClose} />}
    >
      <Card>
        <ChoiceField
          label={t('files.editor.kind')}
          options={[all, ...KIND_OPTIONS]}
          value={filter.kind}
          onChange={(kind) => onChange({ kind })}
        />
        <ChoiceField
          label={t('files.editor.type')}
          options={[all, ...TYPE_OPTIONS]}
          value={filter.type}
          onChange={(type) => onChange({ type })}
        />
      </Card>
    </Sheet>
  );
}
