const MUNDRY_2021 = { id: 'mundry2021', doi: '10.1038/s41598-021-92898-2' };

/** The studies that each Why page cites. `doi` is null where none has been verified. */
export const STUDIES_BY_TOPIC = {
  max: [
    { id: 'lopezRivera2014', doi: null },
    MUNDRY_2021,
    { id: 'stien2023', doi: '10.5114/biolsport.2023.113295' },
  ],
  power: [
    { id: 'devise2022', doi: '10.3389/fspor.2022.862782' },
    { id: 'javorsky2023', doi: '10.3389/fspor.2023.1256136' },
  ],
  capacity: [{ id: 'giles2019', doi: '10.1123/ijspp.2018-0809' }],
  readiness: [
    { id: 'saw2016', doi: '10.1136/bjsports-2015-094758' },
    { id: 'gaspari2024', doi: '10.3389/fspor.2024.1251047' },
  ],
  progression: [
    { id: 'foster2001', doi: null },
    { id: 'helms2018', doi: '10.3389/fphys.2018.00247' },
    MUNDRY_2021,
  ],
};

export function getDoiUrl(doi) {
  return `https://doi.org/${doi}`;
}
