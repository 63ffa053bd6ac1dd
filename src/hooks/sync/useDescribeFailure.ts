import {useTranslation} from 'react-i18next';
import {classifyFailure} from '../../model/sync/syncError';

/** The result follows `summary` with the cause of `error` and what to do. */
export function useDescribeFailure(): (
  summary: string,
  error: unknown,
) => string {
  const {t} = useTranslation();
  return (summary, error) =>
    `${summary} ${t(`sync.causes.${classifyFailure(error)}`)}`;
}
