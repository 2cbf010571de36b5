import { lazy, Suspense, useReducer } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';

import App from '../../App';
import { services } from '../services';
import { Controls } from './Controls';

const WIDE = 600;

// A separate chunk, which a narrow page never loads.
const PreviewPanel = lazy(() => import('./PreviewPanel'));

export function DevPage() {
  const isWide = useWindowDimensions().width >= WIDE;
  const [launches, relaunch] = useReducer((count) => count + 1, 0);

  const panels = (
    <>
      <Controls services={services} relaunch={relaunch} />
      <Suspense>
        <PreviewPanel clock={services.clock} />
      </Suspense>
    </>
  );

  return (
    <>
      <App key={launches} services={services} />
      {isWide && createPortal(panels, document.body)}
    </>
  );
}
