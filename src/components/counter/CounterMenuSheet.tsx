import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useGoBack} from '../../hooks/common/useGoBack';
import {useLabelField} from '../../hooks/counter/useLabelField';
import {useRenameCounter} from '../../hooks/counter/useNamedCounters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import EyesClosedRow from './EyesClosedRow';
import BeadsForm from './BeadsForm';
import CounterNameForm from './CounterNameForm';

const PAGE_TITLE_KEYS = {
  menu: 'counter.menu',
  beads: 'beads.title',
  rename: 'counter.rename.title',
  finish: 'counter.finishConfirmation.title',
} as const;

interface CounterMenuSheetProps {
  /** Undefined unless the counter is a named one. */
  label: string | undefined;
  onEnableEyesClosedMode: () => void;
  onClose: () => void;
}

const CounterMenuSheet: React.FC<CounterMenuSheetProps> = ({
  label,
  onEnableEyesClosedMode,
  onClose,
}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {counterStore} = useServices();
  const [page, setPage] = useState<keyof typeof PAGE_TITLE_KEYS>('menu');
  const field = useLabelField(label);
  const rename = useRenameCounter(label ?? '', onClose);

  const finishCounter = (): void => {
    onClose();
    counterStore.getState().closeSession();
    goBack();
  };
  return (
    <Sheet
      title={t(PAGE_TITLE_KEYS[page])}
      isDirty={field.isDirty || page === 'beads'}
      onClose={onClose}>
      {page === 'menu' && (
        <ListGroup>
          <ListRow
            icon="plus-circle-outline"
            accessory={null}
            title={t('beads.title')}
            onPress={() => setPage('beads')}
          />
          <EyesClosedRow
            onPress={() => {
              onClose();
              onEnableEyesClosedMode();
            }}
          />
          {label !== undefined && (
            <ListRow
              icon="pencil-outline"
              accessory={null}
              title={t('counter.rename.title')}
              onPress={() => setPage('rename')}
            />
          )}
          <ListRow
            icon="check"
            accessory={null}
            title={t('counter.finish')}
            caption={t('counter.finishCaption')}
            onPress={
              label === undefined ? finishCounter : () => setPage('finish')
            }
          />
        </ListGroup>
      )}
      {page === 'beads' && (
        <BeadsForm
          counterKey={counterStore.getState().counter}
          onSaved={onClose}
        />
      )}
      {page === 'rename' && (
        <CounterNameForm
          field={field}
          hint={t('counter.rename.hint')}
          submitTitle={t('common.save')}
          mutation={rename}
        />
      )}
      {page === 'finish' && label && (
        <>
          <AppText color="textSecondary">
            {t('counter.finishConfirmation.message', {label})}
          </AppText>
          <Button
            title={t('counter.finishConfirmation.confirm')}
            variant="danger"
            onPress={finishCounter}
          />
          <Button
            title={t('common.cancel')}
            variant="plain"
            onPress={onClose}
          />
        </>
      )}
    </Sheet>
  );
};

export default CounterMenuSheet;
