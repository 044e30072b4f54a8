import { useState } from 'react';

import { describeAccountError } from './describeAccountError';
import { useAsyncAction } from '../../components/useAsyncAction';

/** Like `useAsyncAction`, with a message that names the cause of a failure. */
export function useAccountAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { run, isPending } = useAsyncAction(async (...args: Args) => {
    setErrorMessage(undefined);
    await action(...args).catch((error) => setErrorMessage(describeAccountError(error)));
  });
  return { run, isPending, errorMessage, setErrorMessage };
}
