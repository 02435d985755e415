import { useEffect, useState } from 'react';
import { DevSettings, Modal, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { App } from '../App.js';
import { DevPanel } from './DevPanel.js';
import { launchServices } from './launchServices.js';
import { IS_BROWSER, LAUNCH_PARAMETERS } from './platform.js';

const SIDE_PANEL_MINIMUM_WIDTH = 760;

export function DevRoot() {
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MINIMUM_WIDTH && IS_BROWSER;
  const [services, setServices] = useState(null);
  const [scenarioName, setScenarioName] = useState(LAUNCH_PARAMETERS.get('scenario'));
  const [launchError, setLaunchError] = useState(null);
  const [isModalOpen, setIsModalOpen] = useState(false);

  useEffect(() => {
    launchServices(LAUNCH_PARAMETERS.get('scenario')).then(setServices, setLaunchError);
    if (!IS_BROWSER) {
      DevSettings.addMenuItem('Stillpaw dev panel', () => setIsModalOpen(true));
    }
  }, []);

  function loadScenario(nextScenarioName) {
    setScenarioName(nextScenarioName);
    setServices(null);
    setIsModalOpen(false);
    launchServices(nextScenarioName).then(setServices, setLaunchError);
  }

  if (launchError) {
    return <Text style={styles.status}>{String(launchError)}</Text>;
  }
  if (!services) {
    return <Text style={styles.status}>{scenarioName && `Loading scenario ${scenarioName}…`}</Text>;
  }
  return (
    <View style={[styles.fill, hasSidePanel && styles.desktop]}>
      <View style={hasSidePanel ? styles.phoneColumn : styles.fill}>
        <App services={services} />
      </View>
      {hasSidePanel && <DevPanel services={services} onScenarioSelect={loadScenario} />}
      {isModalOpen && (
        <Modal presentationStyle="pageSheet" onRequestClose={() => setIsModalOpen(false)}>
          <DevPanel
            services={services}
            onScenarioSelect={loadScenario}
            onClose={() => setIsModalOpen(false)}
          />
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { margin: 'auto', padding: 24, fontSize: 17 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: '#D8D5CE',
  },
  phoneColumn: { width: 390, height: '100%', maxHeight: 844, borderRadius: 32, overflow: 'hidden' },
});
