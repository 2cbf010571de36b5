/** The Live Activity: the lock screen and each Dynamic Island region. Serialised like `PayWidget`. */
export function EarningsActivity(props) {
  'widget';

  const { theme, countdown } = props;

  const createTextStyle = (size, weight, color = theme.text) => [
    font({ size, weight }),
    foregroundStyle(color),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];
  const figureStyle = createTextStyle(28, 'heavy');
  const captionStyle = createTextStyle(12, 'medium');

  const renderAsOf = (size) =>
    props.asOf && (
      <Text modifiers={createTextStyle(size, 'medium', theme.secondaryText)}>{props.asOf}</Text>
    );

  const coin = (
    <ZStack modifiers={[padding({ all: 1.5 }), background(theme.coin.rim, shapes.circle())]}>
      <ZStack
        modifiers={[frame({ width: 21, height: 21 }), background(theme.coin.face, shapes.circle())]}
      >
        <Text modifiers={createTextStyle(13, 'heavy', theme.coin.mark)}>{theme.coin.sign}</Text>
      </ZStack>
    </ZStack>
  );

  const stateBadge = (
    <HStack
      spacing={4}
      modifiers={[
        foregroundStyle(theme.state),
        padding({ horizontal: 10, vertical: 5 }),
        background(theme.stateTint, shapes.capsule()),
      ]}
    >
      <Image systemName={props.stateSymbol} size={12} modifiers={[accessibilityHidden()]} />
      <Text modifiers={createTextStyle(13, 'bold', theme.state)}>{props.stateLabel}</Text>
    </HStack>
  );

  const figures = (
    <HStack alignment="bottom">
      <VStack alignment="leading" spacing={1}>
        <Text modifiers={figureStyle}>{props.amount}</Text>
        <Text modifiers={captionStyle}>{props.amountCaption}</Text>
      </VStack>
      <Spacer minLength={0} />
      {/* Timer text takes all the width that it is offered, so its frame is fixed. */}
      <VStack
        alignment="trailing"
        spacing={1}
        modifiers={[
          multilineTextAlignment('trailing'),
          frame({ width: 140, alignment: 'trailing' }),
        ]}
      >
        <Text
          modifiers={figureStyle}
          timerInterval={{
            lower: new Date(props.startEpoch * 1000),
            upper: new Date(countdown.targetEpoch * 1000),
          }}
        />
        <Text modifiers={captionStyle}>{countdown.caption}</Text>
      </VStack>
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={10}
        modifiers={[
          padding({ horizontal: 16, vertical: 14 }),
          activityBackgroundTint(theme.background),
        ]}
      >
        <HStack>
          {stateBadge}
          <Spacer />
          {renderAsOf(12)}
          {coin}
        </HStack>
        {figures}
      </VStack>
    ),
    // Apple Watch and CarPlay.
    bannerSmall: (
      <VStack
        spacing={2}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(theme.background)]}
      >
        <Text modifiers={createTextStyle(13, 'bold', theme.state)}>{props.stateLabel}</Text>
        <Text modifiers={createTextStyle(22, 'heavy')}>{props.amount}</Text>
        {renderAsOf(11)}
      </VStack>
    ),
    minimal: coin,
    compactLeading: coin,
    compactTrailing: (
      <VStack alignment="trailing" spacing={0}>
        <Text modifiers={createTextStyle(13, 'bold')}>{props.amount}</Text>
        {renderAsOf(9)}
      </VStack>
    ),
    expandedLeading: stateBadge,
    expandedTrailing: (
      <HStack spacing={6}>
        {renderAsOf(12)}
        {coin}
      </HStack>
    ),
    expandedBottom: <VStack modifiers={[padding({ horizontal: 6, top: 4 })]}>{figures}</VStack>,
  };
}
