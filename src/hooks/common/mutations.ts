import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useId} from 'react';
import {useServices} from '../../contexts/ServicesContext';

export type FormMutation<Input = void, Output = unknown> = UseMutationResult<
  Output,
  Error,
  Input
>;

/** For a form, which shows its own failure. A double press submits once. */
export function useFormMutation<Input = void, Output = unknown>(
  action: (input: Input) => Promise<Output> | Output,
  onSuccess?: () => void,
): FormMutation<Input, Output> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn: async (input: Input) => action(input),
    onSuccess: () => onSuccess?.(),
  });
  return {
    ...mutation,
    mutate: (...args) => {
      // A second press can arrive before `isPending` has rendered.
      if (queryClient.isMutating({mutationKey}) === 0) {
        mutation.mutate(...args);
      }
    },
  };
}

/** For a one-press control, such as a switch. A failure shows the app's banner. */
export function useControlMutation<Input = void>(
  action: (input: Input) => Promise<unknown>,
): (input: Input) => void {
  const {saveStatusStore} = useServices();
  const {mutate} = useMutation({
    mutationFn: action,
    onError: () => saveStatusStore.setState({hasFailedAction: true}),
  });
  return input => mutate(input);
}
