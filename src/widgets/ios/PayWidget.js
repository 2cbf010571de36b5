/**
 * The small and medium widgets. Babel serialises a 'widget' function, and the extension evaluates
 * it with @expo/ui's views and modifiers as globals, so it can reference nothing else outside itself.
 */
export function PayWidget(props, environment) {
  'widget';

  const { theme, countdown } = props;
  // WidgetKit renders its loading placeholder with no props.
  if (!theme) return <ZStack modifiers={[containerBackground('clear', 'widget')]} />;

  const isMedium = environment.widgetFamily === 'systemMedium';
  const { fill, badge } = environment.colorScheme === 'dark' ? theme.dark : theme.light;
  const captionStyle = [
    font({ size: 12, weight: 'medium' }),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];
  const figureStyle = [
    font({ size: 28, weight: 'heavy' }),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];

  // A tinted home screen keeps only opacity, which would turn the layered coin into a blank disc.
  const coin =
    environment.widgetRenderingMode === 'fullColor' ? (
      <ZStack
        modifiers={[
          padding({ all: 2 }),
          background(theme.coin.rim, shapes.circle()),
          accessibilityHidden(),
        ]}
      >
        <ZStack
          modifiers={[
            frame({ width: 28, height: 28 }),
            background(theme.coin.face, shapes.circle()),
            foregroundStyle(theme.coin.mark),
          ]}
        >
          <Text modifiers={[font({ size: 17, weight: 'heavy' })]}>{theme.coin.sign}</Text>
        </ZStack>
      </ZStack>
    ) : (
      <Image systemName="yensign.circle.fill" size={28} modifiers={[accessibilityHidden()]} />
    );

  const renderState = () => (
    <HStack
      spacing={5}
      modifiers={[padding({ horizontal: 10, vertical: 6 }), background(badge, shapes.capsule())]}
    >
      <Image systemName={props.stateSymbol} size={12} modifiers={[accessibilityHidden()]} />
      <Text modifiers={[font({ size: 13, weight: 'bold' }), lineLimit(1)]}>{props.stateLabel}</Text>
    </HStack>
  );

  const renderRate = () => (
    <VStack alignment="leading" spacing={1}>
      {props.rateNote && <Text modifiers={captionStyle}>{props.rateNote}</Text>}
      <Text modifiers={figureStyle}>{props.rate}</Text>
      <Text modifiers={captionStyle}>{props.rateCaption}</Text>
    </VStack>
  );

  const renderCountdown = () => (
    <VStack alignment="trailing" spacing={1} modifiers={[multilineTextAlignment('trailing')]}>
      <Text
        timerInterval={{
          lower: new Date(props.startEpoch * 1000),
          upper: new Date(countdown.targetEpoch * 1000),
        }}
        modifiers={figureStyle}
      />
      <Text modifiers={captionStyle}>{countdown.caption}</Text>
    </VStack>
  );

  // iOS 16 has no content margins and ignores containerBackground.
  const legacyStyle = environment.widgetContentMargins
    ? []
    : [padding({ all: 16 }), background(fill)];

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={legacyStyle.concat([
        foregroundStyle(theme.text),
        containerBackground(fill, 'widget'),
        widgetURL(props.url),
      ])}
    >
      <HStack>
        {coin}
        <Spacer />
        {isMedium && !props.message && renderState()}
      </HStack>
      <Spacer minLength={0} />
      {props.message ? (
        <Text modifiers={[font({ size: 15, weight: 'bold' })]}>{props.message}</Text>
      ) : (
        <HStack alignment="bottom" spacing={0}>
          {renderRate()}
          <Spacer minLength={isMedium ? 12 : 0} />
          {isMedium && renderCountdown()}
        </HStack>
      )}
    </VStack>
  );
}
