export { Button } from './buttons/Button';
export { Chip } from './buttons/Chip';
export { IconButton } from './buttons/IconButton';
export { Touchable } from './buttons/Touchable';

export { Badge } from './cards/Badge';
export { Card, Divider, RowCard } from './cards/Card';
export { Coin } from './cards/Coin';
export { Gradient } from './cards/Gradient';
export { Notice } from './cards/Notice';
export { Placard } from './cards/Placard';
export { ProblemNotice } from './cards/ProblemNotice';
export { Row } from './cards/Row';
export { Stat, Stats } from './cards/Stats';
export { SwipeRow } from './cards/SwipeRow';

export { Field, MoneyField } from './inputs/Field';
export { RadioRow } from './inputs/RadioRow';
export { Segmented } from './inputs/Segmented';
export { Stepper } from './inputs/Stepper';
export { SwitchRow } from './inputs/Switch';

export { Footnote } from './layout/Footnote';
export { FormScreen } from './layout/FormScreen';
export { BottomSpace, Frame, PAGE } from './layout/Frame';
export { HeroScreen } from './layout/HeroScreen';
export { ListScreen, LongList } from './layout/ListScreen';
export { Page, Screen } from './layout/Screen';
export { SectionTitle } from './layout/SectionTitle';
export { TitleBar } from './layout/TitleBar';

export { QuestionDialog } from './modals/QuestionDialog';
export { Sheet } from './modals/Sheet';
export { Toast } from './modals/Toast';

export { BasisChoice } from './schedule/BasisChoice';
export { DayGrid } from './schedule/DayGrid';
export { ExceptionRow } from './schedule/ExceptionRow';
export { MissingYearNotice } from './schedule/MissingYearNotice';
export { MonthCalendar } from './schedule/MonthCalendar';
export { PayFields } from './schedule/PayFields';
export { PublicHolidaysRow } from './schedule/PublicHolidaysRow';
export { RatesCard } from './schedule/RatesCard';
export { FullDayOffer, SegmentsEditor } from './schedule/SegmentsEditor';
export { StateBadge } from './schedule/StateBadge';
export { Timeline } from './schedule/Timeline';

export { BigFigure } from './text/BigFigure';
export { FitToWidth } from './text/FitToWidth';
export { Icon } from './text/Icon';
export { Money, Private, useMoneyText } from './text/Money';
export { Text } from './text/Text';
export { Ticking } from './text/Ticking';
