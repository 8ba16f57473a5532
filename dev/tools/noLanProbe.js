// Expo finds this computer's address by probing the network, even when it serves loopback only.
const lan = require('lan-network');

const { lanNetwork, lanNetworkSync } = lan;
const WITHOUT_PROBES = { noProbe: true, noDhcp: true };
lan.lanNetwork = () => lanNetwork(WITHOUT_PROBES);
lan.lanNetworkSync = () => lanNetworkSync(WITHOUT_PROBES);
