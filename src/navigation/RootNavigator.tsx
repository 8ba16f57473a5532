import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useAppDispatch, useAppSelector, useWorkspace } from '../hooks/useWorkspace';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInAgainScreen } from '../screens/auth/SignInAgainScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CashReceiptFormScreen } from '../screens/cash/CashReceiptFormScreen';
import { DepositFormScreen } from '../screens/cash/DepositFormScreen';
import { CollectionFormScreen } from '../screens/dues/CollectionFormScreen';
import { DueFormScreen } from '../screens/dues/DueFormScreen';
import { EntryScreen } from '../screens/entries/EntryScreen';
import { HistoryScreen } from '../screens/entries/HistoryScreen';
import { GoodsFormScreen } from '../screens/goods/GoodsFormScreen';
import { ReturnFormScreen } from '../screens/goods/ReturnFormScreen';
import { TransferFormScreen } from '../screens/goods/TransferFormScreen';
import { MarketFormScreen } from '../screens/markets/MarketFormScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { StatementScreen } from '../screens/parties/StatementScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopFormScreen } from '../screens/shops/ShopFormScreen';
import { ShopScreen } from '../screens/shops/ShopScreen';
import { SettleScreen } from '../screens/srs/SettleScreen';
import { SrFormScreen } from '../screens/srs/SrFormScreen';
import { SrScreen } from '../screens/srs/SrScreen';
import { OpeningScreen } from '../screens/start/OpeningScreen';
import { TroubleScreen } from '../screens/start/TroubleScreen';
import { WelcomeScreen } from '../screens/start/WelcomeScreen';
import { TeamFormScreen } from '../screens/teams/TeamFormScreen';
import { TeamScreen } from '../screens/teams/TeamScreen';
import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { startApp } from '../store/sessionThunks';
import { useColors } from '../theme/useTheme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

/** The gate: what shows follows from the session alone, so no screen navigates on sign-in. */
export function RootNavigator() {
  const session = useAppSelector((state) => state.session);
  const { page } = useColors();
  const dispatch = useAppDispatch();
  if (session.stage === 'opening') return <OpeningScreen fractionRead={session.fractionRead} />;
  if (session.stage === 'failed')
    return <TroubleScreen trouble={session.failure} onRetry={() => dispatch(startApp())} />;
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ enabled: false }}
    >
      {session.stage === 'open' ? <BookRoutes /> : <SignedOutRoutes />}
    </NavigationContainer>
  );
}

function SignedOutRoutes() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

function BookRoutes() {
  const workspace = useWorkspace();
  const hasMarket = useAppSelector(() => workspace.open.view.parties('market').length > 0);
  return (
    <>
      <SyncBanner />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasMarket ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Sr" component={SrScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="Markets" component={MarketsScreen} />
        <Stack.Screen name="Teams" component={TeamsScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
          <Stack.Screen name="MarketForm" component={MarketFormScreen} />
          <Stack.Screen name="TeamForm" component={TeamFormScreen} />
          <Stack.Screen name="SrForm" component={SrFormScreen} />
          <Stack.Screen name="ShopForm" component={ShopFormScreen} />
          <Stack.Screen name="DueForm" component={DueFormScreen} />
          <Stack.Screen name="CollectionForm" component={CollectionFormScreen} />
          <Stack.Screen name="CashReceiptForm" component={CashReceiptFormScreen} />
          <Stack.Screen name="DepositForm" component={DepositFormScreen} />
          <Stack.Screen name="GoodsForm" component={GoodsFormScreen} />
          <Stack.Screen name="ReturnForm" component={ReturnFormScreen} />
          <Stack.Screen name="TransferForm" component={TransferFormScreen} />
          <Stack.Screen name="Settle" component={SettleScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
