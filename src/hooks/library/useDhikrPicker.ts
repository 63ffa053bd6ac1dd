import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Dhikr} from '../../model/collection/dhikr';
import {useLibrary} from './useLibrary';

interface DhikrPicker {
  isOpen: boolean;
  openPicker(): void;
  /** The props of `DhikrPickerSheet`. */
  sheetProps: {
    onSelect(dhikrId: string): void;
    onRequestNewDhikr(name: string): void;
    onClose(): void;
  };
}

/** Calls `onChoose` with the dhikr that the user picks, or saves in the dhikr form. */
export function useDhikrPicker(onChoose: (dhikr: Dhikr) => void): DhikrPicker {
  const navigation = useNavigation();
  const {generateId} = useServices().dependencies;
  const [isOpen, setIsOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  // Undefined for a new dhikr until its form is saved.
  const chosenDhikr = useLibrary().findDhikr(chosenId);

  useEffect(() => {
    if (chosenDhikr) {
      setChosenId(null);
      onChoose(chosenDhikr);
    }
  }, [chosenDhikr, onChoose]);

  const chooseDhikr = (dhikrId: string): void => {
    setIsOpen(false);
    setChosenId(dhikrId);
  };
  return {
    isOpen,
    openPicker: () => setIsOpen(true),
    sheetProps: {
      onSelect: chooseDhikr,
      onRequestNewDhikr: name => {
        const dhikrId = generateId();
        chooseDhikr(dhikrId);
        navigation.navigate('DhikrForm', {dhikrId, name});
      },
      onClose: () => setIsOpen(false),
    },
  };
}
