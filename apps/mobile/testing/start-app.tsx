// The whole app in Jest, on its native code paths.
import '../platform/polyfills';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createApp } from '../app/create-app';
import { Session } from '../app/session/session';

const PATIENCE = { timeout: 60_000, interval: 100 };

const sessions: Session[] = [];

/** Starts the app. Whatever an earlier start in the same test stored is still there. */
export async function startApp(): Promise<void> {
  await stopApp();
  const session = new Session();
  sessions.push(session);
  const App = createApp(session);
  render(<App />);
  await act(() => session.start());
}

async function stopApp(): Promise<void> {
  const session = sessions.pop();
  if (!session) return;
  cleanup();
  await session.close();
}

afterEach(async () => {
  await stopApp();
  jest.requireMock('@op-engineering/op-sqlite').files.clear();
  jest.requireMock('expo-secure-store').values.clear();
});

export const find = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);

export const findById = (testId: string) => screen.findByTestId(testId, {}, PATIENCE);

export const findByLabel = (label: string | RegExp) => screen.findByLabelText(label, {}, PATIENCE);

export async function press(text: string | RegExp): Promise<void> {
  const target = await find(text);
  await act(async () => fireEvent.press(target));
}

const ROW = { x: 0, y: 0, width: 360, height: 100 };
Object.assign(View.prototype, {
  measure: (report: (...frame: number[]) => void) => report(0, 0, ROW.width, ROW.height, 0, 0),
});

const laidOut = new WeakSet<object>();

/** Jest lays nothing out, and a list shows no row until it and its rows have been given a size. */
function layOut(): void {
  for (const view of screen.root.findAll(
    ({ type, props }: { type: unknown; props: { onLayout?: unknown } }) =>
      typeof type === 'string' && !!props.onLayout,
  )) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    const layout = String(view.type) === 'RCTScrollView' ? { ...ROW, height: 640 } : ROW;
    act(() => void view.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  }
}

/** For a row of a list. Its control may be asked for by label. */
export function findInList(label: string) {
  return waitFor(() => {
    layOut();
    const found = screen.getByLabelText(label);
    for (let view: typeof found | null = found; view; view = view.parent) {
      if (view.props.pointerEvents === 'none')
        throw new Error('The list is still measuring its rows');
    }
    return found;
  }, PATIENCE);
}
