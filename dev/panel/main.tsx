import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';

import { darkColors, lightColors } from '../../src/theme/colors';
import { renderInto } from '../renderInto';
import { Workbench } from './Workbench';
import './panel.css';

const POLL_INTERVAL_MS = 3000;

for (const name of Object.keys(lightColors)) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${Reflect.get(lightColors, name)}, ${Reflect.get(darkColors, name)})`,
  );
}

const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false },
  },
  mutationCache: new MutationCache({
    onSettled: () => queryClient.invalidateQueries(),
  }),
});

renderInto(
  'root',
  <QueryClientProvider client={queryClient}>
    <Workbench />
  </QueryClientProvider>,
);
