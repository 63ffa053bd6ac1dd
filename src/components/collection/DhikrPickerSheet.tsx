import React from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../common/Sheet';
import CounterChoice from '../history/CounterChoice';

interface DhikrPickerSheetProps {
  selectedId?: string;
  onSelect: (dhikrId: string) => void;
  onRequestNewDhikr: (query: string) => void;
  onClose: () => void;
}

const DhikrPickerSheet: React.FC<DhikrPickerSheetProps> = ({
  selectedId,
  onSelect,
  onRequestNewDhikr,
  onClose,
}) => {
  const {t} = useTranslation();
  return (
    <Sheet title={t('history.entry.chooseCounter')} hasList onClose={onClose}>
      <CounterChoice
        selectedKey={selectedId ? {dhikrId: selectedId, label: null} : null}
        onSelect={({dhikrId}) => dhikrId && onSelect(dhikrId)}
        onRequestNewDhikr={onRequestNewDhikr}
      />
    </Sheet>
  );
};

export default DhikrPickerSheet;
