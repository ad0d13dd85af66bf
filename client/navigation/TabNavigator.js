import HomeScreen from "../screens/Home/HomeScreen";
import { later } from "./later";
import { Tabs } from "./navigators";
import TabBar from "./TabBar";

const LATER_TABS = ["Training", "Logbook", "Knowledge"].map((name) => ({ name, component: later(name) }));

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    {LATER_TABS.map((tab) => (
      <Tabs.Screen key={tab.name} {...tab} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
