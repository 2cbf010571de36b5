import { useReducer } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';

import App from '../../App';
import { services } from '../services';
import { Controls } from './Controls';

const WIDE = 600;

export function DevPage() {
  const isWide = useWindowDimensions().width >= WIDE;
  const [launches, relaunch] = useReducer((count) => count + 1, 0);
  return (
    <>
      <App key={launches} services={services} />
      {isWide && createPortal(<Controls services={services} relaunch={relaunch} />, document.body)}
    </>
  );
}
