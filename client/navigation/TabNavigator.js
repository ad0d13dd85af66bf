import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import HomeScreen from "../screens/Home/HomeScreen";
import { later } from "./later";
import { sceneLayout } from "./sceneLayout";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const LATER_TABS = ["Training", "Logbook", "Knowledge"].map((name) => ({ name, component: later(name) }));

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenLayout={sceneLayout} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    {LATER_TABS.map((tab) => (
      <Tabs.Screen key={tab.name} {...tab} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
