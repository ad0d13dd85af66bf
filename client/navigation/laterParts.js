// Everything that Home does not need. On the web this is a second download, and each part is evaluated on first use.
export default {
  WarmUp: () => require("./WarmUp").default,
  Toasts: () => require("../components/status/ToastHost").default,
  Background: () => require("../state/Background").default,

  Chat: () => require("../screens/Chat/ChatScreen").default,
  Expert: () => require("../screens/Chat/ExpertScreen").default,
  Workshops: () => require("../screens/Workshops/WorkshopsScreen").default,
  Feedback: () => require("../screens/Feedback/FeedbackScreen").default,
  Sponsor: () => require("../screens/Sponsor/SponsorScreen").default,
  SponsorCard: () => require("../screens/Sponsor/SponsorCard").default,

  Onboarding: () => require("../screens/Onboarding/OnboardingScreen").default,
  Consent: () => require("../screens/Onboarding/ConsentScreen").default,
  LogDrink: () => require("../screens/LogDrink/LogDrinkScreen").default,
  PickDrink: () => require("../screens/LogDrink/PickDrinkScreen").default,

  Settings: () => require("../screens/Settings/SettingsScreen").default,
  Privacy: () => require("../screens/Settings/PrivacyScreen").default,
  Credits: () => require("../screens/Settings/CreditsScreen").default,
  ExportButton: () => require("../components/controls/ExportButton").default,
  DrinkDetail: () => require("../screens/DrinkDetail/DrinkDetailScreen").default,
  CustomDrink: () => require("../screens/CustomDrink/CustomDrinkScreen").default,
  Mix: () => require("../screens/CustomDrink/MixScreen").default,
  PerServing: () => require("../screens/CustomDrink/PerServingScreen").default,
  LabelReader: () => require("../screens/CustomDrink/LabelReaderScreen").default,
  Logbook: () => require("../screens/Logbook/LogbookScreen").default,

  Training: () => require("../screens/Training/TrainingScreen").default,
  Unit: () => require("../screens/Training/UnitScreen").default,
  DailyTaskCard: () => require("../screens/Training/DailyTaskCard").default,
  Knowledge: () => require("../screens/Knowledge/KnowledgeScreen").default,
  Keyword: () => require("../screens/Knowledge/KeywordScreen").default,
  Video: () => require("../screens/Knowledge/VideoScreen").default,
  QuizLevel: () => require("../screens/Knowledge/QuizLevelScreen").default,
  DailyQuiz: () => require("../screens/Knowledge/DailyQuizScreen").default,
  DailyQuizCard: () => require("../screens/Knowledge/DailyQuizCard").default,
};
