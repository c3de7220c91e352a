import { Notice, Row, Section } from '../../components/common';
import { Screen } from '../../components/Screen';

const CREDITS = {
  Data: {
    'Ships, prices and changing layers':
      'From the sources that the operator of this server has connected. Each shows its source and date.',
    'Coastlines and lakes':
      '© OpenStreetMap contributors, under the Open Database Licence, by way of geo-maps.',
    'Land and borders': 'Natural Earth, public domain, by way of world-atlas.',
    'Satellite picture': 'NASA Blue Marble, public domain.',
    Ports:
      'The sea-ports list (MIT) and our own, checked against the NGA World Port Index. Codes follow UN/LOCODE.',
    'Zones and rules':
      'IMO (MARPOL Annex VI, the Polar Code and the Load Lines Convention), the International Navigating Conditions, and the Joint War Committee.',
    'Consumption and emissions':
      'Baltic Exchange standard ships, the Fourth IMO GHG Study, and the European Commission on the EU ETS.',
    'Time zones': 'timezone-boundary-builder, from OpenStreetMap, under the Open Database Licence.',
  },
  'Type and software': {
    Roboto: '© The Roboto Project Authors, under the SIL Open Font Licence 1.1.',
    'Material Design Icons': 'By Pictogrammers, under the Apache Licence 2.0.',
    MapLibre: '© MapLibre contributors, under BSD licences.',
  },
};

export function AboutScreen() {
  return (
    <Screen title="About Roadstead" subtitle="Sheltered water where ships wait at anchor">
      <Notice
        tone="warning"
        icon="compass-off-outline"
        title="Not for navigation"
        text="Routes, ETAs, load conditions and boundaries are estimates for planning."
      />
      {Object.entries(CREDITS).map(([section, credits]) => (
        <Section key={section} title={section}>
          {Object.entries(credits).map(([title, credit]) => (
            <Row key={title} title={title} caption={credit} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
