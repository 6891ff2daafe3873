<resources>
  <color name="background">#11151B</color>
</resources>
