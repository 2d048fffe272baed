<resources>
  <color name="background">#F4F6FA</color>
  <color name="primary">#0F766E</color>
  <color name="text">#0F172A</color>
  <color name="icon_background">#0B1120</color>
</resources>
