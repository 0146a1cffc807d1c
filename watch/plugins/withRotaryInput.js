const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const ROTARY_OVERRIDE = `  override fun dispatchGenericMotionEvent(event: android.view.MotionEvent): Boolean =
    app.roomcue.watchbridge.RotaryInput.handleEvent(this, event) || super.dispatchGenericMotionEvent(event)`;

/** Passes the crown's and the bezel's events to the bridge module, which emits them to JavaScript. */
const withRotaryInput = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ROTARY_OVERRIDE,
      tag: "rotary-input",
      anchor: /^class MainActivity\b/,
      offset: 1,
      comment: "  //",
    }).contents;
    return modConfig;
  });

module.exports = withRotaryInput;
