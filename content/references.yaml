# Reference values for healthy adults. They inform, and never change a drink's class or the score.

# Free sugar in g a day, from food and drink together: 10 % of the energy at 2,000 kcal
freeSugarDayG:
  value: 50
  source: WHO 2015; DGE, DAG, DDG 2018

# The lower amount that brings further benefit
freeSugarBetterDayG:
  value: 25
  source: WHO 2015

# Caffeine in mg a day
caffeineDayMg:
  value: 400
  source: EFSA 2015

# Caffeine in mg that can disturb sleep when taken near bedtime
caffeineNearBedtimeMg:
  value: 100
  source: EFSA 2015

# Alcohol in g a week below which the risk is low. No amount is free of risk.
alcoholLowRiskWeekG:
  value: 27
  source: DGE 2024

# Alcohol in g a week above which drinking is risky
alcoholRiskyWeekG:
  value: 81
  source: DGE 2024
