export const guidance = {
  low_glucose: { title: 'Your blood sugar is low', relativeTitle: 'Their blood sugar is low' },
  very_low_glucose: {
    title: 'Your blood sugar is very low',
    relativeTitle: 'Their blood sugar is very low',
  },
  very_high_bp: {
    title: 'Your blood pressure is very high',
    relativeTitle: 'Their blood pressure is very high',
  },
  steps: {
    getHelp: 'Act now and get someone to stay with you.',
    takeSugar: 'Take 15 g of fast sugar, such as half a cup of juice.',
    recheckGlucose: 'Check again in 15 minutes. Repeat if it is still below {{threshold}}.',
    contactDoctor: 'Contact your doctor today.',
    checkSymptoms:
      'Call emergency services now if you have chest, back or stomach pain, trouble breathing, numbness or weakness, a sudden bad headache, or trouble seeing or speaking.',
    recheckPressure:
      'Otherwise, sit quietly for 5 minutes and measure again. If it is still this high, call your doctor now.',
    offerSugar:
      'Check on them now. If they are awake and can swallow, they should take 15 g of fast sugar, such as half a cup of juice.',
    treatSevereLow:
      'If they cannot swallow, have a seizure or do not wake, give nothing by mouth. Use glucagon if there is any and call emergency services.',
    checkTheirSymptoms:
      'Call emergency services now if they have chest, back or stomach pain, trouble breathing, numbness or weakness, a sudden bad headache, or trouble seeing or speaking.',
    recheckTheirPressure:
      'Otherwise, they should sit quietly for 5 minutes and measure again. If it is still this high, call their doctor now.',
  },
  relativesNotTold:
    'If you share with relatives, they haven’t been told yet: this reading isn’t uploaded.',
} as const;
