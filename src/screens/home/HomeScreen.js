import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { HeroScreen, RatesCard } from 'components';
import { useCalendar, useHomeLink, usePhase } from 'hooks';

import { EquivalentsSheet } from '../equivalents/EquivalentsSheet';
import { AmountCard } from './AmountCard';
import { DaysAhead } from './DaysAhead';
import { Greeting } from './Greeting';
import { HalfwayConfetti } from './HalfwayConfetti';
import { LiveCardOffer } from './LiveCardOffer';
import { RunningSlackCard } from './RunningSlackCard';
import { TodayCard } from './TodayCard';
import { ToolTiles } from './ToolTiles';

export function HomeScreen({ navigation }) {
  const phase = usePhase();
  const { plan } = useCalendar();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isInView = useIsFocused() && !isSheetOpen;

  // Home stays mounted under every other screen. An edited form still asks before it is popped.
  useHomeLink(() => {
    setSheetOpen(false);
    if (!navigation.isFocused()) navigation.popToTop();
  });

  const open = {
    slack: () => navigation.navigate('Slack'),
    equivalents: () => setSheetOpen(true),
    compare: () => navigation.navigate('Compare'),
    calculator: () => navigation.navigate('Calculator'),
  };

  const header = (
    <>
      <Greeting phase={phase} />
      <AmountCard phase={phase} isInView={isInView} onPressAmount={open.equivalents} />
    </>
  );

  return (
    <>
      <HeroScreen header={header}>
        <ToolTiles open={open} />
        <RunningSlackCard onPress={open.slack} />
        <TodayCard phase={phase} />
        {plan.pay && <RatesCard phase={phase} testIDs={{ daily: 'daily-pay' }} />}
        {plan.pay && <LiveCardOffer />}
        <DaysAhead phase={phase} />
      </HeroScreen>
      <EquivalentsSheet day={phase.day} isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
      {isInView && <HalfwayConfetti />}
    </>
  );
}
