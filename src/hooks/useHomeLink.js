import { useEffect, useEffectEvent } from 'react';

import { useServices } from 'context/ServicesContext';

/** Calls `onOpen` when a widget is tapped while the app runs. */
export function useHomeLink(onOpen) {
  const { homeLink } = useServices();
  const handleOpen = useEffectEvent(onOpen);
  useEffect(() => homeLink.subscribe(() => handleOpen()), [homeLink]);
}
