const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const { withAndroidFiles } = require("./androidProject");

const RESOURCE_NAME = "network_security_config";

const getResourcePath = (sourceSet) => `app/src/${sourceSet}/res/xml/${RESOURCE_NAME}.xml`;

const createResource = ({ isHttpAllowed }) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="${isHttpAllowed}">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
`;

const withManifestAttribute = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Trusts the certificate authorities that the user has installed, for a clinic that runs its own.
 * The resource overrides the debug manifests' `usesCleartextTraffic`, so the debug build types get a copy
 * that allows HTTP to Metro and the dev server.
 */
const withNetworkSecurity = (config) =>
  withAndroidFiles(withManifestAttribute(config), {
    [getResourcePath("main")]: createResource({ isHttpAllowed: false }),
    [getResourcePath("debug")]: createResource({ isHttpAllowed: true }),
    [getResourcePath("debugOptimized")]: createResource({ isHttpAllowed: true }),
  });

module.exports = withNetworkSecurity;
