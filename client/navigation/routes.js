// Every screen, by its route's name. Each is evaluated when it is first opened.

export const TABS = {
  Home: () => require("../screens/Home/HomeScreen"),
  Training: () => require("../screens/Training/TrainingScreen"),
  Logbook: () => require("../screens/Logbook/LogbookScreen"),
  Knowledge: () => require("../screens/Knowledge/KnowledgeScreen"),
};

export const BEFORE_JOINING = {
  Onboarding: () => require("../screens/Onboarding/OnboardingScreen"),
  RestoreCode: () => require("../screens/Onboarding/RestoreCodeScreen"),
  Consent: () => require("../screens/Onboarding/ConsentScreen"),
};

export const AFTER_JOINING = {
  CustomDrink: () => require("../screens/CustomDrink/CustomDrinkScreen"),
  LabelReader: () => require("../screens/CustomDrink/LabelReaderScreen"),
  Mix: () => require("../screens/CustomDrink/MixScreen"),
  MyDrinks: () => require("../screens/CustomDrink/MyDrinksScreen"),
  PerServing: () => require("../screens/CustomDrink/PerServingScreen"),

  DrinkDetail: () => require("../screens/DrinkDetail/DrinkDetailScreen"),
  LookUp: () => require("../screens/DrinkDetail/LookUpScreen"),
  Compare: () => require("../screens/DrinkDetail/CompareScreen"),
  Intake: () => require("../screens/Logbook/IntakeScreen"),

  Unit: () => require("../screens/Training/UnitScreen"),
  Challenge: () => require("../screens/Training/ChallengeScreen"),
  ChallengeRun: () => require("../screens/Training/ChallengeRunScreen"),
  Recap: () => require("../screens/Training/RecapScreen"),
  Finish: () => require("../screens/Training/FinishScreen"),
  MyDay: () => require("../screens/Training/plan/MyDayScreen"),
  Moment: () => require("../screens/Training/plan/MomentScreen"),
  ProposedPlan: () => require("../screens/Training/plan/ProposedPlanScreen"),
  Reminders: () => require("../screens/Training/plan/RemindersScreen"),
  MySwap: () => require("../screens/Training/plan/MySwapScreen"),
  Glass: () => require("../screens/Training/plan/GlassScreen"),

  Keyword: () => require("../screens/Knowledge/KeywordScreen"),
  Video: () => require("../screens/Knowledge/VideoScreen"),
  QuizLevel: () => require("../screens/Knowledge/QuizLevelScreen"),
  DailyQuiz: () => require("../screens/Knowledge/DailyQuizScreen"),

  Chat: () => require("../screens/Chat/ChatScreen"),
  Workshops: () => require("../screens/Workshops/WorkshopsScreen"),
  Feedback: () => require("../screens/Feedback/FeedbackScreen"),

  Sponsor: () => require("../screens/Sponsor/SponsorScreen"),
  ChangeCode: () => require("../screens/Sponsor/ChangeCodeScreen"),
  Certificate: () => require("../screens/Certificate/CertificateScreen"),

  Settings: () => require("../screens/Settings/SettingsScreen"),
  StartDate: () => require("../screens/Settings/StartDateScreen"),
  Backup: () => require("../screens/Settings/BackupScreen"),
  Install: () => require("../screens/Install/InstallScreen"),
  Credits: () => require("../screens/Settings/CreditsScreen"),
};

/** They slide up over the previous screen, after joining. */
export const SHEETS = {
  LogDrink: () => require("../screens/LogDrink/LogDrinkScreen"),
  PickDrink: () => require("../screens/LogDrink/PickDrinkScreen"),
};

export const ALWAYS = {
  Privacy: () => require("../screens/Settings/PrivacyScreen"),
  Legal: () => require("../screens/Legal/LegalScreen"),
  Expert: () => require("../screens/Chat/ExpertScreen"),
};
