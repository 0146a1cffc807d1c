const { withMainActivityBlock } = require("./androidProject");

const KOTLIN_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.setData(null)`;

/**
 * Android passes an activity its first intent again when it recreates the activity, or starts it from Recents.
 * This removes that intent's link before expo-linking reads it, because the app has already used the link.
 */
const withStaleLinkRemoval = (config) =>
  withMainActivityBlock(config, {
    source: KOTLIN_SOURCE,
    tag: "stale-link-removal",
    anchor: /super\.onCreate\(/,
    offset: 0,
    comment: "    //",
  });

module.exports = withStaleLinkRemoval;
