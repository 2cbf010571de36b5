import { useState } from 'react';

import { finishOnboarding, setPay, together } from 'context/changes';
import { languageFor, wordsIn } from 'locales';

import { SAMPLE_PLANS } from '../samplePlans';
import { changeSystemSetting } from '../standIns/system';
import { SystemControls } from './SystemControls';

const SPEEDS = [1, 10, 60, 600];

export function Controls({ services: { clock, storage, locale }, relaunch }) {
  const [speed, setSpeed] = useState(1);
  const [setTo, setSetTo] = useState('');

  function jumpTo(localTime) {
    setSetTo(localTime);
    changeSystemSetting(() => clock.setTime(localTime));
  }

  function runAt(chosen) {
    setSpeed(chosen);
    clock.setSpeed(chosen);
  }

  async function load({ pay, schedule, now }) {
    const { t } = wordsIn(languageFor(locale.languages()));
    await storage.transact(async (tables) => {
      await tables.clear();
      await together([setPay(pay), finishOnboarding(schedule, t)])(tables, {});
    });
    jumpTo(now);
    relaunch();
  }

  return (
    <aside className="panel controls" aria-label="Development controls" lang="en">
      <h1>Fenfall</h1>
      <p>The phone app in a browser. Load a sample to see it tick on any day.</p>

      <h2>Sample plans</h2>
      <div className="buttons">
        {SAMPLE_PLANS.map((plan) => (
          <button key={plan.name} onClick={() => load(plan)}>
            {plan.name}
          </button>
        ))}
      </div>
      <p>A sample replaces this browser’s data and sets the clock.</p>

      <h2>Clock</h2>
      <div className="buttons">
        <input
          type="datetime-local"
          aria-label="Set the clock"
          step="1"
          value={setTo}
          onChange={({ target }) => jumpTo(target.value)}
        />
        <button onClick={() => jumpTo('')}>Real time</button>
      </div>

      <h2>Speed</h2>
      <div className="buttons">
        {SPEEDS.map((each) => (
          <button key={each} aria-pressed={each === speed} onClick={() => runAt(each)}>
            {each}×
          </button>
        ))}
      </div>

      <SystemControls />
    </aside>
  );
}
