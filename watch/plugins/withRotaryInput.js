const { withMainActivityBlock } = require("../../plugins/androidProject");

const ROTARY_OVERRIDE = `  override fun dispatchGenericMotionEvent(event: android.view.MotionEvent): Boolean =
    app.roomcue.watchbridge.RotaryInput.handleEvent(this, event) || super.dispatchGenericMotionEvent(event)`;

/** Passes the crown's and the bezel's events to the bridge module, which emits them to JavaScript. */
const withRotaryInput = (config) =>
  withMainActivityBlock(config, {
    source: ROTARY_OVERRIDE,
    tag: "rotary-input",
    anchor: /^class MainActivity\b/,
    offset: 1,
    comment: "  //",
  });

module.exports = withRotaryInput;
