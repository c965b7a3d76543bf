import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { pickBackup } from '../services/restore';
import { formatBackupRefusal } from '../utils/formatBackup';
import { useExclusiveTask } from './useExclusiveTask';
import { useServiceContext } from './useServiceContext';

/** Holds the last picked file: a valid `backup`, or its `refusal`. A cancelled pick keeps it. */
export function useBackupPicker() {
  const context = useServiceContext();
  const { runTask, isPending } = useExclusiveTask();
  const [selection, setSelection] = useState({ backup: null, refusal: null });

  async function updateSelection() {
    try {
      const backup = await pickBackup(context);
      if (backup !== null) setSelection({ backup, refusal: null });
    } catch (error) {
      const refusal = formatBackupRefusal(error);
      setSelection({ backup: null, refusal });
      AccessibilityInfo.announceForAccessibility(refusal.title);
    }
  }

  return { ...selection, isPicking: isPending, pickFile: () => runTask(updateSelection) };
}
