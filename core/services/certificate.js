/** Null if the programme offers no certificate, else { minUnits, missingUnits, isEarned }. */
export const certificateStatus = (programme, doneCount) => {
  if (!programme?.certificate) return null;
  const { minUnits } = programme.certificate;
  return { minUnits, missingUnits: Math.max(0, minUnits - doneCount), isEarned: doneCount >= minUnits };
};
