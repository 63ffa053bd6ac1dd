import type {LeaveGuard} from '../common/useLeaveGuard';

/** What the forms of a custom dhikr and of a custom routine share. */
export interface LibraryForm {
  isNew: boolean;
  /** The user already has the maximum number of these records. */
  isAtLimit: boolean;
  /** True after a submit, until each field with an error has changed. */
  hasInvalidField: boolean;
  leaveGuard: LeaveGuard;
  saving: {isPending: boolean; isError: boolean};
  submitForm(): void;
  deleteRecord(): Promise<void>;
}
