// Gradle reads the key's settings as it builds, so no secret is written into the generated project.
def names = ['WRISTWAND_KEYSTORE', 'WRISTWAND_KEYSTORE_PASSWORD', 'WRISTWAND_KEY_ALIAS', 'WRISTWAND_KEY_PASSWORD']
def missing = names.findAll { !project.findProperty(it) }

def releaseKey = android.signingConfigs.maybeCreate('release')
android.buildTypes.release.signingConfig = releaseKey

if (missing.isEmpty()) {
  releaseKey.storeFile = project.file(project.property('WRISTWAND_KEYSTORE'))
  releaseKey.storePassword = project.property('WRISTWAND_KEYSTORE_PASSWORD')
  releaseKey.keyAlias = project.property('WRISTWAND_KEY_ALIAS')
  releaseKey.keyPassword = project.property('WRISTWAND_KEY_PASSWORD')
} else {
  // Only a release fails, and before it has compiled anything.
  tasks.matching { it.name == 'preReleaseBuild' }.configureEach { task ->
    task.doFirst {
      throw new GradleException("A release needs your own key. Set ${missing.join(', ')}, as docs/building.md describes.")
    }
  }
}
