const { withGradleBlock } = require("./androidProject");

// Gradle reads the variables, so no secret is written into the generated project.
const RELEASE_SIGNING = `def signingVariables = ["ROOMCUE_KEYSTORE_FILE", "ROOMCUE_KEYSTORE_PASSWORD", "ROOMCUE_KEY_ALIAS"]
def missingSigningVariables = signingVariables.findAll { !System.getenv(it) }

android {
    signingConfigs {
        release {
            if (missingSigningVariables.isEmpty()) {
                storeFile file(System.getenv("ROOMCUE_KEYSTORE_FILE"))
                storePassword System.getenv("ROOMCUE_KEYSTORE_PASSWORD")
                keyAlias System.getenv("ROOMCUE_KEY_ALIAS")
                keyPassword System.getenv("ROOMCUE_KEYSTORE_PASSWORD")
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}

tasks.matching { it.name == "preReleaseBuild" }.configureEach {
    doFirst {
        if (!missingSigningVariables.isEmpty()) {
            throw new GradleException("A release build needs " + missingSigningVariables.join(", "))
        }
    }
}`;

/**
 * Signs release builds with the key that the environment names, in place of the template's debug key.
 * Both apps use it, because the Wear OS data layer joins only apps that have the same signature.
 */
const withReleaseSigning = (config) =>
  withGradleBlock(config, { tag: "release-signing", source: RELEASE_SIGNING });

module.exports = withReleaseSigning;
