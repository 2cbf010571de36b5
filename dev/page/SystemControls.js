import { useStore } from 'zustand';

import { setPermissionDenied, systemStore } from '../standIns/system';

export function SystemControls() {
  const isBackground = useStore(systemStore, (state) => state.isBackground);
  const isPermissionDenied = useStore(systemStore, (state) => state.isPermissionDenied);
  return (
    <>
      <h2>System</h2>
      <div className="buttons">
        <button
          className="background-toggle"
          aria-pressed={isBackground}
          onClick={() => systemStore.setState({ isBackground: !isBackground })}
        >
          Background the app
        </button>
        <button
          aria-pressed={isPermissionDenied}
          onClick={() => setPermissionDenied(!isPermissionDenied)}
        >
          Deny permission
        </button>
      </div>
    </>
  );
}
