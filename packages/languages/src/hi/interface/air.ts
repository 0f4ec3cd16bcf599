import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'वायु गुणवत्ता',
  scales: { european: 'यूरोपीय सूचकांक', us: 'अमेरिकी सूचकांक' },
  pollen: 'अगले 24 घंटों में पराग कण',
  missing: 'वायु गुणवत्ता की जानकारी अभी उपलब्ध नहीं है।',
};
