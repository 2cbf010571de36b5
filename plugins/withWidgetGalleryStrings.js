const { copyFileSync } = require('node:fs');
const { join } = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'Localizable.xcstrings';

/**
 * Adds a string catalog to the widget extension, to translate its entry in the iOS widget gallery.
 * It needs the target that expo-widgets creates, so app.json must list it before expo-widgets.
 */
module.exports = function withWidgetGalleryStrings(config) {
  return withXcodeProject(config, (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    copyFileSync(
      join(modRequest.projectRoot, 'assets', CATALOG_NAME),
      join(modRequest.platformProjectRoot, TARGET_NAME, CATALOG_NAME),
    );
    if (project.hasFile(CATALOG_NAME)) return modConfig;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath: CATALOG_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
    });
    // hasFile returns the file reference. The xcode package does not know this extension's type.
    project.hasFile(CATALOG_NAME).lastKnownFileType = 'text.json.xcstrings';
    return modConfig;
  });
};
