import {useRef, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';

interface Submission {
  isPending: boolean;
  hasFailed: boolean;
  /** Ignores the call while an earlier `action` is pending. */
  submit: (action: () => Promise<unknown> | void) => Promise<void>;
}

/** Tracks the save of a form or dialog, which stays open when it fails. */
export function useSubmission(onSuccess?: () => void): Submission {
  const {reportError} = useServices().dependencies;
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second press can arrive before the pending status has rendered.
  const isRunning = useRef(false);

  const submit: Submission['submit'] = async action => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setStatus('pending');
    try {
      await action();
      setStatus('idle');
      onSuccess?.();
    } catch (error) {
      reportError(error);
      setStatus('failed');
    }
    isRunning.current = false;
  };
  return {
    isPending: status === 'pending',
    hasFailed: status === 'failed',
    submit,
  };
}
