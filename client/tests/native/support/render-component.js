import { act, render } from '@testing-library/react-native';

import '../../../src/lang/i18n';
import { ThemeScope } from '../../../src/components/ui/theme';
import { SECOND_MS } from '../../../src/constants/time';
import { AccountContext } from '../../../src/hooks/use-runtime';
import { systemClock } from '../../../src/utils/clock';

const ACCOUNT_CONTEXT = { clock: systemClock };

function Providers({ children }) {
  return (
    <AccountContext value={ACCOUNT_CONTEXT}>
      <ThemeScope>{children}</ThemeScope>
    </AccountContext>
  );
}

/** Renders `element` with texts, a theme and a clock, but without a database. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}

/** Requires Jest's fake timers. */
export function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}
